/** The `demo-` prefix tells every Firebase tool that no real project stands behind the id. */
export const PROJECT_ID = 'demo-pipfold';
export const REGION = 'us-central1';
/** The Auth emulator takes any key. */
export const API_KEY = 'dev';
export const LOOPBACK = '127.0.0.1';

/** The ports of one local stack. Stacks run side by side at different offsets. */
export function portsAt(offset: number) {
  return {
    app: 8081 + offset,
    auth: 9099 + offset,
    firestore: 8080 + offset,
    functions: 5001 + offset,
    desk: 4100 + offset,
    smtp: 4102 + offset,
    hub: 4103 + offset,
    logging: 4104 + offset,
    eventarc: 4105 + offset,
    tasks: 4106 + offset,
    websocket: 4107 + offset,
    /** Nothing listens here, so calls that tools would make to the outside end at once. */
    closed: 4108 + offset,
  };
}

export function urlsAt(offset: number, host: string = LOOPBACK) {
  const ports = portsAt(offset);
  return {
    app: `http://${host}:${ports.app}`,
    desk: `http://${host}:${ports.desk}`,
    hub: `http://${host}:${ports.hub}`,
    auth: `http://${host}:${ports.auth}`,
    firestore: `http://${host}:${ports.firestore}`,
    functions: `http://${host}:${ports.functions}/${PROJECT_ID}/${REGION}`,
  };
}

export type StackUrls = ReturnType<typeof urlsAt>;
