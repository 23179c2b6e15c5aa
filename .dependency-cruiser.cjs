const testFile = '\\.(test|spec)\\.tsx?$';

/** Forbids source under `from` to import anything under `to`. Tests may import what they need. */
const never = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: testFile },
  to: { path: to },
});

module.exports = {
  forbidden: [
    never(
      'contracts-stand-alone',
      '^packages/contracts/',
      '^(packages/(rules|client)|apps|services)/',
    ),
    never('rules-use-only-contracts', '^packages/rules/', '^(packages/client|apps|services)/'),
    never(
      'client-knows-no-host',
      '^packages/client/',
      '^(apps|services)/|node_modules/(react|expo)',
    ),
    never('api-knows-no-client', '^services/', '^(packages/client|apps)/'),
    never('app-knows-no-server', '^apps/', '^services/'),
    never('product-knows-no-tests', '^(apps|services|packages)/', '^(test|bench)/'),
    {
      name: 'product-knows-no-stand-ins',
      severity: 'error',
      from: { path: '^(apps|services|packages)/' },
      to: { path: '^dev/' },
    },
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps/mobile|services/api|dev|test)/(dist|public|android|ios|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
