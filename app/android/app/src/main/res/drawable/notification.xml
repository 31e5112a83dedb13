<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:pathData="M13,9h38a4,4 0,0 1,4 4v38a4,4 0,0 1,-4 4h-38a4,4 0,0 1,-4 -4v-38a4,4 0,0 1,4 -4z"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="6" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M22,20h20a2,2 0,0 1,2 2v20a2,2 0,0 1,-2 2h-20a2,2 0,0 1,-2 -2v-20a2,2 0,0 1,2 -2z" />
</vector>
