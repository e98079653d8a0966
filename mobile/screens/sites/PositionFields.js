import { parseDecimal } from "@doodhbahi/domain/decimals";
import { useState } from "react";
import Button from "../../components/Button";
import { TextField } from "../../components/fields";
import { Columns } from "../../components/layout";
import Sheet from "../../components/Sheet";
import { useAdapters } from "../../hooks/useAdapters";
import { useLocale } from "../../hooks/useLocale";
import { useSites } from "../../hooks/useSites";
import { fitRegion, listPositionedSites } from "./mapGeometry";
import MapMarker from "./MapMarker";
import MapView from "./MapView";

function readFormPoint(form) {
  const [lat, lng] = form.getValues(["lat", "lng"]).map(parseDecimal);
  return lat && lng && Math.abs(lat) <= 90 && Math.abs(lng) <= 180
    ? { lat: Number(lat), lng: Number(lng) }
    : null;
}

function PositionSheet({ initialPoint, onSelect, onClose }) {
  const { t } = useLocale();
  const { sites } = useSites();
  const [point, setPoint] = useState(initialPoint);
  const [region, setRegion] = useState(() =>
    fitRegion(initialPoint ? [initialPoint] : listPositionedSites(sites)),
  );
  const label = t("sites.here");
  const markers = point
    ? [
        {
          ...point,
          key: "position",
          label,
          content: <MapMarker label={label} icon="location" tint="danger" />,
        },
      ]
    : [];

  return (
    <Sheet
      isTall
      title={t("sites.tapPosition")}
      onClose={onClose}
      footer={
        <Button label={t("sites.usePosition")} disabled={!point} onPress={() => onSelect(point)} />
      }
    >
      <MapView region={region} markers={markers} onRegionChange={setRegion} onPress={setPoint} />
    </Sheet>
  );
}

export default function PositionFields({ form }) {
  const { t } = useLocale();
  const { location } = useAdapters();
  const [isPicking, setIsPicking] = useState(false);

  function setPosition(point) {
    setIsPicking(false);
    for (const field of ["lat", "lng"])
      form.setValue(field, point[field].toFixed(6), { shouldDirty: true });
    form.clearErrors(["lat", "lng"]);
  }

  return (
    <>
      <Columns>
        <TextField
          form={form}
          name="lat"
          label={t("sites.latitude")}
          keyboardType="numbers-and-punctuation"
        />
        <TextField
          form={form}
          name="lng"
          label={t("sites.longitude")}
          keyboardType="numbers-and-punctuation"
        />
      </Columns>
      <Button
        variant="secondary"
        icon="locate-outline"
        label={t("sites.useLocation")}
        onPress={async () => setPosition(await location.getCurrentPosition())}
      />
      <Button
        variant="secondary"
        icon="map-outline"
        label={t("sites.pickOnMap")}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PositionSheet
          initialPoint={readFormPoint(form)}
          onSelect={setPosition}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
