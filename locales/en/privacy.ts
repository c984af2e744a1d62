export const privacy = {
  sections: [{ title: 'Your location', body: 'Your location never leaves your phone.' }],
};
