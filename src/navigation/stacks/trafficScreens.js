import CameraViewScreen from '../../screens/Traffic/CameraViewScreen';
import TrafficEventScreen from '../../screens/Traffic/TrafficEventScreen';
import TrafficListScreen from '../../screens/Traffic/TrafficListScreen';
import TrafficReportFormScreen from '../../screens/Traffic/TrafficReportFormScreen';
import TrafficReportsScreen from '../../screens/Traffic/TrafficReportsScreen';
import TrafficRouteScreen from '../../screens/Traffic/TrafficRouteScreen';

export const TRAFFIC_SCREENS = [
  { name: 'TrafficList', getComponent: () => TrafficListScreen, path: 'traffic' },
  { name: 'TrafficEvent', getComponent: () => TrafficEventScreen, path: 'traffic/:eventId' },
  { name: 'TrafficRoute', getComponent: () => TrafficRouteScreen },
  { name: 'CameraView', getComponent: () => CameraViewScreen, path: 'camera/:cameraId' },
  { name: 'TrafficReportForm', getComponent: () => TrafficReportFormScreen, path: 'report-traffic' },
  { name: 'TrafficReports', getComponent: () => TrafficReportsScreen, path: 'traffic-reports' },
];
