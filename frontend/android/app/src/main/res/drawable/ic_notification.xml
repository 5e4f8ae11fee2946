<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="1.7" android:scaleY="1.7">
        <path android:pathData="M78 54A24 24 0 1 1 62 31.4M43 52L53 62L77 36" android:strokeColor="#FFFFFF"
            android:strokeWidth="6.5" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
