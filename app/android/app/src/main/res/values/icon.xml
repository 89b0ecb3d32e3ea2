<resources>
    <color name="icon_ground">#1e717e</color>
</resources>
