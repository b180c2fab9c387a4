import { getLayer } from '../../../../../dev/testing/mapFixtures';
import { getFallbackReason } from '../layerSelection';
import { createLayerCatalog } from '../mapLayers';
import { getTileUrl, getVisibleTiles } from '../tiles';
import type { Viewport } from '../viewport';

const { layers } = createLayerCatalog({});

const KNOWN_TILES: [layerId: string, landmark: string, viewport: Viewport, url: string][] = [
    [
        'outdoor',
        'the Matterhorn',
        { lat: 45.9763, lon: 7.6586, zoom: 12 },
        'https://tile.opentopomap.org/12/2135/1457.png',
    ],
    [
        'aerial',
        'the Matterhorn',
        { lat: 45.9763, lon: 7.6586, zoom: 12 },
        'https://tiles.maps.eox.at/wmts/1.0.0/s2cloudless_3857/default/g/12/1457/2135.jpg',
    ],
    [
        'ch-swisstopo',
        'Bern',
        { lat: 46.948, lon: 7.4474, zoom: 12 },
        'https://wmts.geo.admin.ch/1.0.0/ch.swisstopo.pixelkarte-farbe/default/current/3857/12/2132/1441.jpeg',
    ],
    [
        'fr-ign',
        'Paris',
        { lat: 48.8584, lon: 2.2945, zoom: 12 },
        'https://data.geopf.fr/wmts?SERVICE=WMTS&REQUEST=GetTile&VERSION=1.0.0&LAYER=GEOGRAPHICALGRIDSYSTEMS.PLANIGNV2&STYLE=normal&TILEMATRIXSET=PM&TILEMATRIX=12&TILEROW=1409&TILECOL=2074&FORMAT=image/png',
    ],
    [
        'de-topplusopen',
        'Berlin',
        { lat: 52.5163, lon: 13.3777, zoom: 12 },
        'https://sgx.geodatenzentrum.de/wmts_topplus_open/tile/1.0.0/web/default/WEBMERCATOR/12/1343/2200.png',
    ],
    [
        'at-basemap',
        'Vienna',
        { lat: 48.2085, lon: 16.3731, zoom: 12 },
        'https://mapsneu.wien.gv.at/basemap/geolandbasemap/normal/google3857/12/1420/2234.png',
    ],
    [
        'li-swisstopo',
        'Vaduz',
        { lat: 47.141, lon: 9.5209, zoom: 12 },
        'https://wmts.geo.admin.ch/1.0.0/ch.swisstopo.pixelkarte-farbe/default/current/3857/12/2156/1438.jpeg',
    ],
    [
        'es-ign',
        'Madrid',
        { lat: 40.4168, lon: -3.7038, zoom: 12 },
        'https://www.ign.es/wmts/mapa-raster?layer=MTN&style=default&tilematrixset=GoogleMapsCompatible&Service=WMTS&Request=GetTile&Version=1.0.0&Format=image/jpeg&TileMatrix=12&TileCol=2005&TileRow=1544',
    ],
    [
        'no-kartverket',
        'Oslo',
        { lat: 59.9139, lon: 10.7522, zoom: 12 },
        'https://cache.kartverket.no/v1/wmts/1.0.0/topo/default/webmercator/12/1191/2170.png',
    ],
    [
        'nl-pdok',
        'Amsterdam',
        { lat: 52.3731, lon: 4.8926, zoom: 12 },
        'https://service.pdok.nl/kadaster/brt-achtergrondkaart/wmts/v2_0/standaard/EPSG:3857/12/2103/1346.png',
    ],
    [
        'lu-act',
        'Luxembourg',
        { lat: 49.6116, lon: 6.1319, zoom: 12 },
        'https://wmts1.geoportail.lu/opendata/wmts/topomap/GLOBAL_WEBMERCATOR/12/2117/1395.png',
    ],
    [
        'cz-cuzk',
        'Prague',
        { lat: 50.0875, lon: 14.4213, zoom: 12 },
        'https://ags.cuzk.gov.cz/arcgis1/rest/services/ZTM_WM/MapServer/tile/12/1387/2212',
    ],
    [
        'ee-maaamet',
        'Tallinn',
        { lat: 59.437, lon: 24.7536, zoom: 12 },
        'https://tiles.maaamet.ee/tm/wmts/1.0.0/kaart/default/GMC/12/1202/2329.png',
    ],
    [
        'us-usgs',
        'Half Dome',
        { lat: 37.7459, lon: -119.5332, zoom: 12 },
        'https://basemap.nationalmap.gov/arcgis/rest/services/USGSTopo/MapServer/tile/12/1583/687',
    ],
    [
        'ca-toporama',
        'Banff',
        { lat: 51.1784, lon: -115.5708, zoom: 12 },
        'https://maps.geogratis.gc.ca/wms/toporama_en?SERVICE=WMS&VERSION=1.1.1&REQUEST=GetMap&LAYERS=WMS-Toporama&STYLES=&FORMAT=image/png&SRS=EPSG:3857&WIDTH=256&HEIGHT=256&BBOX=-12865880.6010,6643295.0023,-12856096.6613,6653078.9419',
    ],
    [
        'jp-gsi',
        'Mount Fuji',
        { lat: 35.3606, lon: 138.7274, zoom: 12 },
        'https://cyberjapandata.gsi.go.jp/xyz/std/12/3626/1617.png',
    ],
    [
        'tw-nlsc',
        'Taipei',
        { lat: 25.033, lon: 121.5654, zoom: 12 },
        'https://wmts.nlsc.gov.tw/wmts/EMAP5_OPENDATA/default/GoogleMapsCompatible/12/1753/3431',
    ],
    [
        'au-ga',
        'Uluru',
        { lat: -25.3444, lon: 131.0369, zoom: 12 },
        'https://services.ga.gov.au/gis/rest/services/Topographic_Base_Map/MapServer/tile/12/2346/3538',
    ],
    [
        'is-lmi',
        'Reykjavík',
        { lat: 64.1466, lon: -21.9426, zoom: 12 },
        'https://gis.lmi.is/mapcache/web-mercator/?SERVICE=WMS&VERSION=1.1.1&REQUEST=GetMap&LAYERS=LMI_Kort&STYLES=&FORMAT=image/png&SRS=EPSG:3857&WIDTH=256&HEIGHT=256&BBOX=-2445984.9051,9382798.0961,-2436200.9655,9392582.0357',
    ],
    [
        'si-gurs',
        'Ljubljana',
        { lat: 46.0569, lon: 14.5058, zoom: 13 },
        'https://ipi.eprostor.gov.si/wms-si-gurs-dts/wms?SERVICE=WMS&VERSION=1.3.0&REQUEST=GetMap&LAYERS=SI.GURS.DK:DTK50&STYLES=&FORMAT=image/png&CRS=EPSG:3857&WIDTH=256&HEIGHT=256&BBOX=1614350.0374,5787200.2855,1619242.0072,5792092.2553',
    ],
    [
        'sk-gku',
        'Bratislava',
        { lat: 48.1486, lon: 17.1077, zoom: 12 },
        'https://zbgisws.skgeodesy.sk/zmsr_wms/service.svc/get?SERVICE=WMS&VERSION=1.3.0&REQUEST=GetMap&LAYERS=1,5,9,13,17,21&STYLES=&FORMAT=image/png&CRS=EPSG:3857&WIDTH=256&HEIGHT=256&BBOX=1898084.2864,6124746.2024,1907868.2260,6134530.1421',
    ],
    [
        'sg-onemap',
        'Singapore',
        { lat: 1.3521, lon: 103.8198, zoom: 12 },
        'https://www.onemap.gov.sg/maps/tiles/Default/12/3229/2032.png',
    ],
    [
        'hk-landsd',
        'Victoria Peak',
        { lat: 22.2759, lon: 114.1455, zoom: 12 },
        'https://mapapi.geodata.gov.hk/gs/api/v1.0.0/xyz/basemap/WGS84/12/3346/1787.png',
    ],
];

test('every layer has a known tile', () => {
    expect(KNOWN_TILES.map(([id]) => id).sort()).toEqual(layers.map(({ id }) => id).sort());
});

describe.each(KNOWN_TILES)('%s at %s', (layerId, _landmark, viewport, expectedUrl) => {
    const layer = getLayer(layerId);

    test('requests the known tile', () => {
        const [tile] = getVisibleTiles(layer, viewport, { width: 1, height: 1 });
        expect(getTileUrl(layer, tile)).toBe(expectedUrl);
    });

    test('is displayed', () => {
        expect(getFallbackReason(layer, viewport)).toBeNull();
    });
});

test.each(layers.filter((layer) => layer.kind === 'national'))(
    '$id is displayed at its default viewport',
    (layer) => {
        expect(getFallbackReason(layer, layer.defaultViewport)).toBeNull();
    },
);

test.each([
    ['fr-ign', 'Chamonix', 45.92, 6.87],
    ['fr-ign', 'Tende', 44.09, 7.59],
    ['fr-ign', 'Évian', 46.4, 6.59],
    ['fr-ign', 'Lauterbourg', 48.97, 8.18],
    ['fr-ign', 'Hendaye', 43.36, -1.77],
    ['fr-ign', 'Bonifacio', 41.39, 9.16],
    ['fr-ign', 'Givet', 50.14, 4.82],
    ['de-topplusopen', 'Oberstdorf', 47.41, 10.28],
    ['de-topplusopen', 'Berchtesgaden', 47.63, 13],
    ['at-basemap', 'Salzburg', 47.81, 13.04],
    ['es-ign', 'Arrecife', 28.96, -13.55],
    ['es-ign', 'Vigo', 42.24, -8.72],
    ['no-kartverket', 'Narvik', 68.44, 17.43],
    ['no-kartverket', 'Kautokeino', 69.01, 23.04],
    ['us-usgs', 'Juneau', 58.3, -134.42],
    ['us-usgs', 'Key West', 24.56, -81.78],
    ['ca-toporama', 'Victoria', 48.43, -123.37],
    ['ca-toporama', 'Windsor', 42.3, -83.02],
    ['jp-gsi', 'Tsushima', 34.65, 129.47],
])('%s covers the border town %s', (layerId, _town, lat, lon) => {
    expect(getFallbackReason(getLayer(layerId), { lat, lon, zoom: 12 })).toBeNull();
});

test.each([
    ['fr-ign', 'Bern', 46.95, 7.45],
    ['de-topplusopen', 'Prague', 50.09, 14.42],
    ['at-basemap', 'Munich', 48.14, 11.58],
    ['es-ign', 'Lisbon', 38.72, -9.14],
    ['no-kartverket', 'Stockholm', 59.33, 18.07],
    ['us-usgs', 'Calgary', 51.05, -114.07],
    ['ca-toporama', 'Seattle', 47.61, -122.33],
    ['jp-gsi', 'Seoul', 37.57, 126.98],
])('%s does not cover %s, which lies within its bounding box', (layerId, _city, lat, lon) => {
    expect(getFallbackReason(getLayer(layerId), { lat, lon, zoom: 12 })).toBe('outsideBounds');
});
