<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/window_background</item>
        <!-- Tints the date picker and the text cursor. -->
        <item name="colorAccent">@color/primary</item>
    </style>

    <!-- Shown until MainActivity switches to AppTheme. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_background</item>
        <item name="android:statusBarColor">@color/brand_navy</item>
    </style>
</resources>
