<?xml version="1.0" encoding="utf-8"?>
<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:fitsSystemWindows="true">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="vertical"
        android:padding="18dp">

        <TextView
            style="@style/PrivacyText.Heading"
            android:text="@string/privacy_title"
            android:textSize="26sp" />

        <TextView
            style="@style/PrivacyText.Heading"
            android:text="@string/privacy_keeps_heading" />

        <TextView
            style="@style/PrivacyText"
            android:text="@string/privacy_keeps" />

        <TextView
            style="@style/PrivacyText.Heading"
            android:text="@string/privacy_reads_heading" />

        <TextView
            style="@style/PrivacyText"
            android:text="@string/privacy_reads" />

        <TextView
            style="@style/PrivacyText.Heading"
            android:text="@string/privacy_pad_heading" />

        <TextView
            style="@style/PrivacyText"
            android:text="@string/privacy_pad" />

        <TextView
            style="@style/PrivacyText.Heading"
            android:text="@string/privacy_crashes_heading" />

        <TextView
            style="@style/PrivacyText"
            android:text="@string/privacy_crashes" />

        <TextView
            style="@style/PrivacyText.Heading"
            android:text="@string/privacy_control_heading" />

        <TextView
            style="@style/PrivacyText"
            android:text="@string/privacy_control" />

        <Button
            android:id="@+id/privacy_close"
            style="?attr/buttonBarButtonStyle"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginTop="24dp"
            android:minHeight="56dp"
            android:text="@string/privacy_close"
            android:textAllCaps="false"
            android:textSize="16sp" />
    </LinearLayout>
</ScrollView>
