<resources>
    <color name="backdrop">#eeeeee</color>
    <color name="teal">#1e717e</color>
</resources>
