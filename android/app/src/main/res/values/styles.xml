<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Visible between the launch screen and the first JavaScript frame. -->
        <item name="android:windowBackground">@color/navy</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <!-- Tints the text cursor and the date picker. -->
        <item name="colorAccent">@color/accent</item>
    </style>

    <style name="LaunchTheme" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/navy</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="postSplashScreenTheme">@style/AppTheme</item>
    </style>
</resources>
