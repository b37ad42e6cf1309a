<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/window_background</item>
        <!-- Paper draws text fields itself; the default background adds an underline and padding. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:textViewStyle">@style/AppTextView</item>
    </style>

    <!-- React Native measures text by glyph advances. From API 35, TextView breaks lines by glyph
         bounds, which moves the last word of a badge or button to a line that is not drawn. -->
    <style name="AppTextView" parent="Widget.AppCompat.TextView">
        <item name="android:useBoundsForWidth" tools:targetApi="35">false</item>
    </style>

    <style name="BootTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/brand</item>
        <item name="bootSplashLogo">@drawable/sonda_mark</item>
        <item name="darkContentBarsStyle">false</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>
</resources>
