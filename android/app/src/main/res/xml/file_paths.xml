<paths>
    <cache-path name="apk" path="apk/" />
    <cache-path name="shared" path="shared/" />
</paths>
