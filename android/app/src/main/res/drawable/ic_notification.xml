<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path android:fillColor="#FFFFFF" android:pathData="M12.00,1.40 L20.66,6.40 L12.00,11.40 L3.34,6.40 Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M2.82,7.30 L11.48,12.30 L11.48,22.30 L2.82,17.30 Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M21.18,7.30 L21.18,17.30 L12.52,22.30 L12.52,12.30 Z" />
</vector>
