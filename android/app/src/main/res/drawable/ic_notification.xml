<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="900"
    android:viewportHeight="900">
    <group
        android:translateX="450"
        android:translateY="450">
        <path
            android:pathData="M-112 250L-172 382M112 250L172 382M-56-394H56M0-394V-320M214-236L246-268M-279 24A283 283 0 1 1 279 24"
            android:strokeColor="#FFFFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="66" />
        <path
            android:fillColor="#FFFFFFFF"
            android:pathData="M-270 84H270Q292 84 283 105A310 310 0 0 1-283 105Q-292 84-270 84ZM0-232C8-166 62-146 92-104C100-116 104-128 104-142C170-66 150 54 0 54C-140 54-158-48-96-128C-94-104-86-88-72-78C-82-140-56-196 0-232Z" />
    </group>
</vector>
