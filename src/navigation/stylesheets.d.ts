// Metro bundles stylesheets for the web.
declare module '*.css';
