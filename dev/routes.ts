import { readdirSync } from 'node:fs';

/** The path of every route under `appFolder`, such as `/pip/[pipId]`. */
export const routesIn = (appFolder: string) =>
  readdirSync(appFolder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/(^|\/)[_+]/.test(file))
    .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
    .sort();

export const withParams = (route: string, params: Record<string, string | undefined>) =>
  route.replace(/\[(\w+)\]/g, (_, name: string) => {
    if (!params[name]) throw new Error(`demoRouteParams has no value for [${name}] in ${route}.`);
    return params[name];
  });
