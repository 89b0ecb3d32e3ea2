<!-- Made from src/palette.json by scripts/writeColors.mjs -->
<resources>
    <color name="amber">#e3ad35</color>
    <color name="amberInk">#f1cb76</color>
    <color name="amberTint">#342a12</color>
    <color name="backdrop">#0d1214</color>
    <color name="bar">#12292e</color>
    <color name="divider">#2c363a</color>
    <color name="green">#86d6a1</color>
    <color name="greenTint">#152e1f</color>
    <color name="ink">#e2e8ea</color>
    <color name="inkMuted">#a3afb4</color>
    <color name="mapArea">#296cc6d4</color>
    <color name="mapBorder">#59666a</color>
    <color name="mapCountyLine">#2f3a3d</color>
    <color name="mapCountyName">#96a1a3</color>
    <color name="mapElsewhere">#121719</color>
    <color name="mapGrid">#222b2e</color>
    <color name="mapLand">#1b2326</color>
    <color name="mapPanel">#e6182023</color>
    <color name="mapStateLine">#2a3235</color>
    <color name="mapWater">#0c1e26</color>
    <color name="onAmber">#22292d</color>
    <color name="onBar">#e2e8ea</color>
    <color name="outline">#748187</color>
    <color name="red">#f5a39b</color>
    <color name="redTint">#3a1b19</color>
    <color name="scrim">#b3000000</color>
    <color name="surface">#182023</color>
    <color name="teal">#6cc6d4</color>
    <color name="tealDark">#9adae4</color>
    <color name="tealTint">#15313a</color>
    <color name="toast">#344146</color>
</resources>
