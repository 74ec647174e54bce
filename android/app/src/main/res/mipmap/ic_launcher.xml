<!-- Android 7 has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="#233E55" android:pathData="M2,24 a22,22 0 1,0 44,0 a22,22 0 1,0 -44,0 Z" />
    <path android:fillColor="#FFB380" android:pathData="M24.00,9.16 L36.12,16.16 L24.00,23.16 L11.88,16.16 Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M11.15,17.42 L23.27,24.42 L23.27,38.42 L11.15,31.42 Z" />
    <path android:fillColor="#F06000" android:pathData="M36.85,17.42 L36.85,31.42 L24.73,38.42 L24.73,24.42 Z" />
</vector>
