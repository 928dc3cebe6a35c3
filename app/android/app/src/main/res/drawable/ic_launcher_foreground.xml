<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="100" android:viewportHeight="100">
    <group android:pivotX="50" android:pivotY="50" android:scaleX="0.5" android:scaleY="0.5">
        <path android:fillColor="#003A60" android:fillType="evenOdd" android:pathData="M47 94C48 78 47 62 48.5 44H52.5C52 62 53.5 78 53 94A3 3 0 0 1 47 94Z" />
        <path android:fillColor="#003A60" android:fillType="evenOdd" android:pathData="M50 48C39 36 42 17 56 3C55 17 63 35 50 48Z" />
        <path android:fillColor="#003A60" android:fillType="evenOdd" android:pathData="M49 79C23 84 5 63 4 33C30 35 49 51 49 79ZM43 73C35 61 26 51 16 44C24 54 33 65 43 73Z" />
        <path android:fillColor="#003A60" android:fillType="evenOdd" android:pathData="M52 64C53 42 70 28 95 27C93 52 76 68 52 64ZM58 59C67 53 76 45 84 36C74 42 65 50 58 59Z" />
    </group>
</vector>
