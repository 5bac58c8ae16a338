<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Purchases go through the Play Store app, so a release opens no connection of its own. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
