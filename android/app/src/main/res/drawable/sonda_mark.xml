<!-- 288 dp is the splash logo size; the launcher scales the same drawing to its icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M77,54 A23,23 0 1 1 54,31 M67,54 A13,13 0 1 1 54,41 M54,54 L69,39"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="4" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M49.5,54 a4.5,4.5 0 1 0 9,0 a4.5,4.5 0 1 0 -9,0 M65.5,38 a4.5,4.5 0 1 0 9,0 a4.5,4.5 0 1 0 -9,0" />
</vector>
