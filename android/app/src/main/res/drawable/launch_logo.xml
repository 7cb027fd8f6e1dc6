<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="4"
        android:scaleY="4"
        android:translateX="96"
        android:translateY="96">
        <path
            android:fillColor="@color/accent"
            android:pathData="M 12.2 1.2 c 0.5 2.6 2 4.8 4.3 6.7 2.3 1.9 3.5 4.3 3.5 6.9 a 8 8 0 0 1 -16 0 c 0 -1.5 0.5 -2.9 1.4 -3.9 0.4 -0.4 1 -0.2 1.1 0.3 0.3 1.3 1 2 2 2 1 0 1.7 -0.7 1.7 -1.6 0 -1 -0.4 -1.6 -0.9 -2.6 -1.2 -2.5 -0.3 -5.2 2.9 -7.8 z" />
    </group>
</vector>
