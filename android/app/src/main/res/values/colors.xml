<resources>
    <color name="action">#0b7285</color>
    <color name="bootsplash_background">#f4f7f8</color>
</resources>
