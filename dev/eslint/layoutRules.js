const PHYSICAL_PROPERTY = '/^(left|right|(margin|padding|border(Top|Bottom)?)(Left|Right).*)$/';

/** @type {import('eslint').Linter.RulesRecord} */
module.exports = {
  'no-restricted-syntax': [
    'error',
    {
      // `hitSlop` has no start or end.
      selector: `ObjectExpression > Property[key.name=${PHYSICAL_PROPERTY}]:not(JSXAttribute[name.name='hitSlop'] Property)`,
      message: 'Use the start or end property, which mirrors in a right-to-left layout.',
    },
    {
      selector:
        "BinaryExpression[left.object.name='Platform'][left.property.name='OS'][right.value='web']",
      message: 'Browser-only behaviour belongs in a service under dev/preview.',
    },
  ],
};
