<!-- Tokens from src/shared/ui/theme/colors.json. -->
<resources>
    <color name="primary">#2563EB</color>
    <color name="accent">#2563EB</color>
    <color name="background">#FAFBFC</color>
</resources>
