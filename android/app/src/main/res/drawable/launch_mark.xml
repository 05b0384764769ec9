<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:scaleX="1.25" android:scaleY="1.25" android:translateX="84" android:translateY="84">
        <path android:fillColor="@color/accent" android:pathData="M15 40.2C15.5 60 34 76.4 45.4 89a3.5 3.5 0 0 0 5.2 0C62 76.4 80.5 60 81 40.2H62V62H34V40.2Z" />
        <path android:fillColor="@color/accent" android:pathData="M15.02 37.80A33 33 0 0 1 20.61 20.59L36.01 31.77A14 14 0 0 0 34.05 37.80Z" />
        <path android:fillColor="@color/accent" android:pathData="M22.03 18.65A33 33 0 0 1 36.67 8.01L42.55 26.10A14 14 0 0 0 37.42 29.83Z" />
        <path android:fillColor="@color/accent" android:pathData="M38.95 7.27A33 33 0 0 1 57.05 7.27L51.17 25.36A14 14 0 0 0 44.83 25.36Z" />
        <path android:fillColor="@color/accent" android:fillAlpha="0.62" android:pathData="M59.33 8.01A33 33 0 0 1 73.97 18.65L58.58 29.83A14 14 0 0 0 53.45 26.10Z" />
        <path android:fillColor="@color/accent" android:fillAlpha="0.32" android:pathData="M75.39 20.59A33 33 0 0 1 80.98 37.80L61.95 37.80A14 14 0 0 0 59.99 31.77Z" />
    </group>
</vector>
