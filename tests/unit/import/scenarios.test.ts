import { testScenarios } from '../../support/scenarios';

testScenarios('import-safety.json');
testScenarios('import-lists.json');
