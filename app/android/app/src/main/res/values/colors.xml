<!-- Made from src/palette.json by scripts/writeColors.mjs -->
<resources>
    <color name="amber">#efb534</color>
    <color name="amberInk">#6b4a00</color>
    <color name="amberTint">#fdf3d9</color>
    <color name="backdrop">#eef1f2</color>
    <color name="bar">#1e717e</color>
    <color name="divider">#dde2e5</color>
    <color name="green">#1b6b3a</color>
    <color name="greenTint">#e1f3e7</color>
    <color name="ink">#22292d</color>
    <color name="inkMuted">#566066</color>
    <color name="mapArea">#291e717e</color>
    <color name="mapBorder">#9aa39c</color>
    <color name="mapCountyLine">#d5d0c0</color>
    <color name="mapCountyName">#6d6a5e</color>
    <color name="mapElsewhere">#e6e6e1</color>
    <color name="mapGrid">#efebdf</color>
    <color name="mapLand">#faf8f1</color>
    <color name="mapPanel">#e6ffffff</color>
    <color name="mapStateLine">#cfd0c9</color>
    <color name="mapWater">#c5e1e8</color>
    <color name="onAmber">#22292d</color>
    <color name="onBar">#ffffff</color>
    <color name="outline">#7d868d</color>
    <color name="red">#b3261e</color>
    <color name="redTint">#fdeae8</color>
    <color name="scrim">#80000000</color>
    <color name="surface">#ffffff</color>
    <color name="teal">#1e717e</color>
    <color name="tealDark">#155661</color>
    <color name="tealTint">#e3f2f5</color>
    <color name="toast">#22292d</color>
</resources>
