<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorAccent">@color/ink</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:textViewStyle">@style/AppText</item>
        <item name="android:windowBackground">@color/ground</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/band</item>
    </style>

    <!-- Android 15 otherwise measures Sinhala and Tamil wider than React Native did, and drops the last word. -->
    <style name="AppText" parent="Widget.AppCompat.TextView">
        <item name="android:useBoundsForWidth" tools:targetApi="35">false</item>
    </style>

</resources>
