import { testScenarios } from '../../support/scenarios';

testScenarios('lots.json');
testScenarios('counts.json');
testScenarios('records.json');
