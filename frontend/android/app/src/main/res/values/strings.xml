<resources>
    <string name="app_name">WeightLossCommunity</string>
</resources>
