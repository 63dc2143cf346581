<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/logo.svg, centred in the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.6"
        android:scaleY="0.6"
        android:translateX="25.2"
        android:translateY="24">
        <path
            android:pathData="M20 84V44a28 28 0 0 1 56 0v40"
            android:strokeColor="#62C268"
            android:strokeWidth="10"
            android:strokeLineCap="round" />
        <path
            android:pathData="M36 56l9 9 16-19"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="8"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
