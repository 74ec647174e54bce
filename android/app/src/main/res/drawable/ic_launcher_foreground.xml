<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#FFB380" android:pathData="M54.00,29.62 L73.92,41.12 L54.00,52.62 L34.08,41.12 Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M32.89,43.19 L52.80,54.69 L52.80,77.69 L32.89,66.19 Z" />
    <path android:fillColor="#F06000" android:pathData="M75.11,43.19 L75.11,66.19 L55.20,77.69 L55.20,54.69 Z" />
</vector>
