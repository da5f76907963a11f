<resources>
    <color name="ground">#000000</color>
    <color name="accent">#C91D24</color>
</resources>
