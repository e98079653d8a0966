import { Fill } from "../../components/layout";
import { useAdapters } from "../../hooks/useAdapters";
import CoordinateMap from "./CoordinateMap";

/** The platform's map where it is available, and otherwise a CoordinateMap. */
export default function MapView(props) {
  const { NativeMap } = useAdapters();
  return <Fill>{NativeMap ? <NativeMap {...props} /> : <CoordinateMap {...props} />}</Fill>;
}
