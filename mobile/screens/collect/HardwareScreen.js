import { useEffect, useState } from "react";
import { Linking, Platform } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import AppText from "../../components/AppText";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import { Card, Row, SectionTitle, ValueRow } from "../../components/layout";
import ListRow from "../../components/ListRow";
import Pill from "../../components/Pill";
import { Spinner } from "../../components/QueryState";
import Screen from "../../components/Screen";
import ScrollContent from "../../components/ScrollContent";
import { useAdapters } from "../../hooks/useAdapters";
import { useLocale } from "../../hooks/useLocale";
import { hardwareActions, selectHardware } from "../../store/hardware";
import { changeSettings } from "../../store/settings";
import { translateError } from "../../utils/labels";

// iOS lets an app open only its own settings page, and shows its own prompt when Bluetooth is off.
const SYSTEM_SETTINGS_ACTIONS = Platform.select({
  android: {
    bluetooth_off: "android.settings.BLUETOOTH_SETTINGS",
    bluetooth_needs_location: "android.settings.LOCATION_SOURCE_SETTINGS",
  },
  default: {},
});

function BluetoothProblem({ code, onRetry }) {
  const { t } = useLocale();
  const settingsAction = SYSTEM_SETTINGS_ACTIONS[code];
  return (
    <>
      <Banner title={translateError(t, { code })} detail={t("hardware.manualHint")} />
      {(code === "bluetooth_denied" || settingsAction) && (
        <Button
          label={t("common.openSettings")}
          onPress={() =>
            settingsAction ? Linking.sendIntent(settingsAction) : Linking.openSettings()
          }
        />
      )}
      <Button variant="secondary" label={t("common.retry")} onPress={onRetry} />
    </>
  );
}

/** Scans while mounted. */
function NearbyDevices({ onSelect, onError }) {
  const { t } = useLocale();
  const { bluetooth } = useAdapters();
  const [devices, setDevices] = useState([]);

  useEffect(() => {
    const addDevice = (device) =>
      setDevices((known) =>
        known.some(({ id }) => id === device.id) ? known : [...known, device],
      );
    const scan = bluetooth.startScan({ onDevice: addDevice, onError }).catch(onError);
    return () => {
      scan.then((stopScan) => stopScan?.());
    };
  }, [bluetooth, onError]);

  return (
    <>
      <SectionTitle title={t("hardware.nearby")} />
      {devices.map((device) => (
        <ListRow
          key={device.id}
          icon="bluetooth"
          title={device.name}
          onPress={() => onSelect(device)}
        />
      ))}
      {devices.length === 0 && <Spinner />}
      <AppText variant="detail" isCentered>
        {t("hardware.scanHint")}
      </AppText>
    </>
  );
}

function BoxSearch({ onSelect }) {
  const { t } = useLocale();
  const [isScanning, setIsScanning] = useState(false);
  const [error, setError] = useState(null);

  if (error) return <BluetoothProblem code={error.code} onRetry={() => setError(null)} />;
  if (isScanning) return <NearbyDevices onSelect={onSelect} onError={setError} />;
  return (
    <EmptyState icon="bluetooth" title={t("hardware.notPaired")} message={t("hardware.pairHint")}>
      <Button label={t("hardware.scan")} onPress={() => setIsScanning(true)} />
    </EmptyState>
  );
}

function ReadingCard({ title, reading: { recentFrames, isStable } }) {
  const { t, formatNumber } = useLocale();
  const values = recentFrames.at(-1);
  if (!values)
    return (
      <Card title={title}>
        <AppText variant="detail">{t("hardware.noReading")}</AppText>
      </Card>
    );
  return (
    <Card title={title}>
      {Object.entries(values).map(([field, value]) => (
        <ValueRow key={field} label={t(`fields.${field}`)} value={formatNumber(value)} />
      ))}
      <Row>
        <Pill
          label={isStable ? t("hardware.steady") : t("hardware.changing")}
          tint={isStable ? "success" : "warning"}
        />
      </Row>
    </Card>
  );
}

function PairedBox({ box, onForget }) {
  const dispatch = useDispatch();
  const { t } = useLocale();
  const { isConnected, errorCode, isScaleSilent, scale, analyzer } = useSelector(selectHardware);
  return (
    <>
      <ListRow
        icon="bluetooth"
        title={box.name}
        detail={isConnected ? t("hardware.connected") : t("hardware.disconnected")}
      />
      {errorCode && (
        <BluetoothProblem
          code={errorCode}
          onRetry={() => dispatch(hardwareActions.retryRequested())}
        />
      )}
      {isScaleSilent && (
        <Banner title={t("hardware.scaleSilent")} detail={t("hardware.manualHint")} />
      )}
      <ReadingCard title={t("hardware.scale")} reading={scale} />
      <ReadingCard title={t("hardware.analyzer")} reading={analyzer} />
      <Button variant="danger" label={t("hardware.forget")} onPress={onForget} />
    </>
  );
}

export default function HardwareScreen() {
  const dispatch = useDispatch();
  const { t } = useLocale();
  const box = useSelector((state) => state.settings.hardwareBox);
  const saveBox = (hardwareBox) => dispatch(changeSettings({ hardwareBox }));

  return (
    <Screen title={t("hardware.title")}>
      <ScrollContent>
        {box ? (
          <PairedBox box={box} onForget={() => saveBox(null)} />
        ) : (
          <BoxSearch onSelect={saveBox} />
        )}
      </ScrollContent>
    </Screen>
  );
}
