export default {
  'home.summary': ['OMC'],
};
