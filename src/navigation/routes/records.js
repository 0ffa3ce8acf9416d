import MyRecordScreen from '../../screens/menu/MyRecordScreen';

export default { patient: { MyRecord: MyRecordScreen } };
