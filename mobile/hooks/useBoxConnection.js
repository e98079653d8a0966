import { bindActionCreators } from "@reduxjs/toolkit";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { maintainBoxConnection } from "../hardware/boxConnection";
import { hardwareActions } from "../store/hardware";
import { useAccount } from "./useAccount";
import { useAdapters } from "./useAdapters";

/** Keeps the paired hardware box connected for users who record collections. */
export function useBoxConnection() {
  const dispatch = useDispatch();
  const { bluetooth } = useAdapters();
  const { canRecord } = useAccount();
  const deviceId = useSelector((state) => state.settings.hardwareBox?.id);
  const retryCount = useSelector((state) => state.hardware.retryCount);

  useEffect(() => {
    if (!deviceId || !canRecord) return;
    const events = bindActionCreators(hardwareActions, dispatch);
    const stopConnection = maintainBoxConnection(bluetooth, deviceId, events);
    return () => {
      stopConnection();
      events.closed();
    };
  }, [bluetooth, canRecord, deviceId, dispatch, retryCount]);
}
