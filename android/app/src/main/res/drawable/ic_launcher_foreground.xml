<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.9"
        android:scaleY="0.9"
        android:translateX="21.6"
        android:translateY="21.6">
        <path
            android:fillColor="#1F5FD6"
            android:pathData="M20,17h23a5,5 0 0 1 0,10h-23a5,5 0 0 1 0,-10z" />
        <path
            android:fillColor="#CE2438"
            android:pathData="M20,31h32a5,5 0 0 1 0,10h-32a5,5 0 0 1 0,-10z" />
        <path
            android:fillColor="#147A3E"
            android:pathData="M20,45h15a5,5 0 0 1 0,10h-15a5,5 0 0 1 0,-10z" />
    </group>
</vector>
