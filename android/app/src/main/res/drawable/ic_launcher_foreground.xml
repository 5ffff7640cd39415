<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M41,32h26a4,4 0,0 1,4 4v36a4,4 0,0 1,-4 4h-26a4,4 0,0 1,-4 -4v-36a4,4 0,0 1,4 -4zM47,38a4.5,4.5 0,1 0,0.01 0zM55,39h11v2.6h-11zM55,43.8h7v2.2h-7zM42.5,51.5h23.5v2.4h-23.5zM42.5,56.5h15v2.4h-15zM52.6,66.6l2,-2l3,3l6.6,-6.6l2,2l-8.6,8.6z" />
</vector>
