declare module 'virtual:basemap' {
  const basemap: import('../fakes/map').Basemap;
  export default basemap;
}
