import { CAMERA_MOVE_DURATION_MS, GEOJSON_SOURCE_IDS, MAX_CAMERA_ZOOM } from "@pendage/map";
import { type MapCamera, type MapPress, type MapViewProps, PRESS_RADIUS } from "@pendage/map";
import { type SourceData, STATION_SOURCE_ID, wrapLongitude } from "@pendage/map";
import { normalizeAzimuth } from "@pendage/shared";
import isDeepEqual from "fast-deep-equal";
import { type GeoJSONSource, Map as MapLibreMap, setWorkerUrl } from "maplibre-gl";
import type { CameraOptions, MapMouseEvent, StyleSpecification } from "maplibre-gl";
import "maplibre-gl/dist/maplibre-gl.css";
import { type ComponentType, type ReactElement, useEffect, useEffectEvent } from "react";
import { useImperativeHandle, useRef, useState } from "react";
import { useMapSimulation } from "../panel/mapSimulation";
import type { MapContainer } from "./MapContainer";
import { type MapResourceServices, registerMapProtocol, transformMapRequest } from "./mapResources";

function convertCamera({ lat, lon, cameraZoom, bearing }: MapCamera): CameraOptions {
  return { center: [lon, lat], zoom: cameraZoom, bearing };
}

function readCamera(map: MapLibreMap): MapCamera {
  const { lat, lng } = map.getCenter();
  const bearing = normalizeAzimuth(map.getBearing());
  return { lat, lon: wrapLongitude(lng), cameraZoom: map.getZoom(), bearing };
}

function readPress({ target: map, point: { x, y }, lngLat }: MapMouseEvent): MapPress {
  const features = map.queryRenderedFeatures([
    [x - PRESS_RADIUS, y - PRESS_RADIUS],
    [x + PRESS_RADIUS, y + PRESS_RADIUS],
  ]);
  return {
    point: { lat: lngLat.lat, lon: wrapLongitude(lngLat.lng) },
    stationFeatures: features.filter(({ source }) => source === STATION_SOURCE_ID),
  };
}

function reloadTiles(map: MapLibreMap): void {
  for (const [sourceId, source] of Object.entries(map.getStyle().sources)) {
    if ("tiles" in source) map.refreshTiles(sourceId);
  }
}

function insertSourceData(style: MapViewProps["mapStyle"], data: SourceData): StyleSpecification {
  const sources = GEOJSON_SOURCE_IDS.map((id) => [id, { ...style.sources[id], data: data[id] }]);
  const filledStyle = { ...style, sources: { ...style.sources, ...Object.fromEntries(sources) } };
  // maplibre-gl and the native library depend on different versions of the style types.
  return filledStyle as StyleSpecification;
}

function BrowserMapView({ mapStyle, sourceData, ref, ...props }: MapViewProps): ReactElement {
  const containerRef = useRef<MapContainer>(null);
  const appliedData = useRef(sourceData);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const getStyle = useEffectEvent(() => insertSourceData(mapStyle, appliedData.current));
  const getInitialCamera = useEffectEvent(() => convertCamera(props.initialCamera));
  const reportCamera = useEffectEvent(props.onCameraChange);
  const reportPress = useEffectEvent(props.onPress);

  useImperativeHandle(ref, () => ({
    moveCamera(camera) {
      const options = { ...convertCamera(camera), duration: CAMERA_MOVE_DURATION_MS };
      containerRef.current?.map?.easeTo(options);
    },
  }));

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const map = new MapLibreMap({
      container,
      ...getInitialCamera(),
      style: getStyle(),
      maxZoom: MAX_CAMERA_ZOOM,
      maxPitch: 0,
      attributionControl: false,
      transformRequest: transformMapRequest,
    });
    container.map = map;
    map.once("style.load", () => setLoadedMap(map));
    map.on("moveend", () => reportCamera(readCamera(map)));
    map.on("click", (event) => reportPress(readPress(event)));
    map.on("error", (event) => {
      // A tile that fails to load stays blank, as on a phone.
      if (!("tile" in event)) console.error(event.error);
    });
    // The addresses stay the same when the panel changes the server, so loaded tiles are stale.
    const unsubscribe = useMapSimulation.subscribe((state, previousState) => {
      if (state.usesRealSources !== previousState.usesRealSources) reloadTiles(map);
    });
    return () => {
      unsubscribe();
      map.remove();
    };
  }, []);

  useEffect(() => {
    loadedMap?.setStyle(getStyle(), { diff: true });
  }, [loadedMap, mapStyle]);

  useEffect(() => {
    if (!loadedMap) return;
    for (const id of GEOJSON_SOURCE_IDS) {
      // A repeated GPS fix would otherwise redraw the map twice a second.
      if (isDeepEqual(sourceData[id], appliedData.current[id])) continue;
      void loadedMap.getSource<GeoJSONSource>(id)?.setData(sourceData[id]);
    }
    appliedData.current = sourceData;
  }, [loadedMap, sourceData]);

  return (
    <div ref={containerRef} data-testid="map-view" style={{ position: "absolute", inset: 0 }} />
  );
}

/** Returns the preview's renderer: maplibre-gl, drawing the same style as the phone. */
export function createBrowserMapView(services: MapResourceServices): ComponentType<MapViewProps> {
  setWorkerUrl("/vendor/maplibre-gl-worker.mjs");
  registerMapProtocol(services);
  return BrowserMapView;
}
