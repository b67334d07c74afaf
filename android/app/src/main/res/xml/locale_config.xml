<?xml version="1.0" encoding="utf-8"?>
<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
    <locale android:name="en" />
    <locale android:name="de" />
    <locale android:name="fr" />
    <locale android:name="es" />
    <locale android:name="ar" />
    <locale android:name="tr" />
    <locale android:name="hi" />
    <locale android:name="uk" />
    <locale android:name="pl" />
    <locale android:name="ro" />
    <locale android:name="it" />
    <locale android:name="pt" />
    <locale android:name="ru" />
    <locale android:name="zh-Hans" />
    <locale android:name="fa" />
    <locale android:name="ja" />
    <locale android:name="uz" />
</locale-config>
