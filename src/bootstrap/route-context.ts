/** The route modules, collected by Metro. Jest has no `require.context`, so tests pass their own. */
export const routeContext = require.context('../app', true, /\.tsx$/);
