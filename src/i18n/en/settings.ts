export const settings = {
  night: { on: 'Turn night mode on', off: 'Turn night mode off' },
};
