const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const runtime = "com.google.android.datatransport.runtime";
const senders = {
  service: [
    `${runtime}.backends.TransportBackendDiscovery`,
    `${runtime}.scheduling.jobscheduling.JobInfoSchedulerService`,
  ],
  receiver: [`${runtime}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`],
};

/**
 * Android's barcode reader, ML Kit, reports usage to Google and has no switch for it.
 * This takes the components that send those reports out of the merged manifest.
 */
module.exports = function withoutScannerMetrics(config) {
  return withAndroidManifest(config, (android) => {
    AndroidConfig.Manifest.ensureToolsAvailable(android.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
    for (const [kind, names] of Object.entries(senders)) {
      application[kind] = [
        ...(application[kind] ?? []).filter((entry) => !names.includes(entry.$["android:name"])),
        ...names.map((name) => ({ $: { "android:name": name, "tools:node": "remove" } })),
      ];
    }
    return android;
  });
};
