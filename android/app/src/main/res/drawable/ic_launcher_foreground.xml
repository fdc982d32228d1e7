<!-- The paths of assets/app-icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M51.5,31L32,47V75H51.5V61.5L62,64V53L51.5,55.5Z"
        android:fillColor="#FFFFFF"
        android:strokeColor="#FFFFFF"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
    <path
        android:pathData="M56,31L76,47V75H56V67.2L66.5,69.7V47.3L56,49.8Z"
        android:fillColor="#BFDBFE"
        android:strokeColor="#BFDBFE"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
