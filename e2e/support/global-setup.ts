import { buildApiServer } from '../../dev/backend/api-server';
import { exportWebApp } from '../../dev/web-export';

export default function buildAppAndServer() {
  buildApiServer('debug');
  exportWebApp();
}
