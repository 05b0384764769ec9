<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:startColor="#CF5B38" android:endColor="#9C3521" />
</shape>
