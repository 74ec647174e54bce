<resources>
    <color name="accent">#9CC4EA</color>
</resources>
