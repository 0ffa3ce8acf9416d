import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

export const useSchemaForm = (schema, defaultValues) =>
  useForm({ resolver: yupResolver(schema), defaultValues });
