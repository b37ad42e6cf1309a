<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand" />
    <foreground android:drawable="@drawable/sonda_mark" />
    <monochrome android:drawable="@drawable/sonda_mark" />
</adaptive-icon>
