<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="2.5"
        android:scaleY="2.5"
        android:translateX="54"
        android:translateY="54">
        <path
            android:fillColor="@color/masculine"
            android:pathData="M20,17h23a5,5 0 0 1 0,10h-23a5,5 0 0 1 0,-10z" />
        <path
            android:fillColor="@color/feminine"
            android:pathData="M20,31h32a5,5 0 0 1 0,10h-32a5,5 0 0 1 0,-10z" />
        <path
            android:fillColor="@color/neuter"
            android:pathData="M20,45h15a5,5 0 0 1 0,10h-15a5,5 0 0 1 0,-10z" />
    </group>
</vector>
