<resources>
    <color name="accent">#26752C</color>
    <color name="bootsplash_background">#000000</color>
</resources>
