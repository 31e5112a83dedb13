<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <path
        android:pathData="M53,49h38a4,4 0,0 1,4 4v38a4,4 0,0 1,-4 4h-38a4,4 0,0 1,-4 -4v-38a4,4 0,0 1,4 -4z"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="6" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M62,60h20a2,2 0,0 1,2 2v20a2,2 0,0 1,-2 2h-20a2,2 0,0 1,-2 -2v-20a2,2 0,0 1,2 -2z" />
</vector>
