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
            android:pathData="M-300 53A305 305 0 1 1 300 53M-58-400H58M0-400V-320M222-222L264-264M-124 262L-170 382M124 262L170 382"
            android:strokeColor="#FFFFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="62" />
        <path
            android:fillColor="#FFFFFFFF"
            android:pathData="M-286 116H286Q316 116 303 145A336 336 0 0 1-303 145Q-316 116-286 116ZM22-238C6-168 72-150 88-88C104-100 114-118 116-140C158-92 172-44 166-2C160 44 128 76 92 90H-92C-136 72-166 34-166-14C-166-58-142-84-124-122C-116-98-104-82-86-72C-100-146-52-210 22-238Z" />
    </group>
</vector>
