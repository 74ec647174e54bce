<resources>
    <color name="navy">#233E55</color>
    <color name="accent">@color/navy</color>
</resources>
